import {memo, useEffect} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLiveTable} from '../../hooks/useLiveTables';
import {watchTable} from '../../store/tableSync';
import {TableControls} from './controls/TableControls';
import {Felt} from './felt/Felt';
import {useTableSounds} from './hooks/useTableSounds';
import {TablePanel} from './panels/TablePanel';
import {usePanel} from './panels/usePanel';
import {ReconnectingOverlay} from './ReconnectingOverlay';
import {TableHeader} from './TableHeader';
import {TablePlaceholder} from './TablePlaceholder';
import {FinishDialog} from './tournament/FinishDialog';
import {TournamentStrip} from './tournament/TournamentStrip';

export const TableContent = memo(function TableContentView({tableId}: {tableId: string}) {
  const insets = useSafeAreaInsets();
  const table = useLiveTable(tableId);
  const isTournament = table?.view.settings.mode === 'tournament';
  const {panel, openPanel, closePanel} = usePanel(tableId);
  useEffect(() => watchTable(tableId), [tableId]);
  useTableSounds(tableId);

  return (
    <>
      <TableHeader table={table} openPanel={openPanel} />
      {table ? (
        // The felt shrinks above the keyboard, because sliding it up would hide the board.
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.viewport}>
          <Felt table={table} openPanel={openPanel} />
          {isTournament && (
            <TournamentStrip eventId={table.info.eventId} handNumber={table.view.hand?.number} />
          )}
          <TableControls table={table} openPanel={openPanel} isPanelOpen={!!panel?.isOpen} />
          {table.isStale && <ReconnectingOverlay isSeated={table.view.me !== null} />}
        </KeyboardAvoidingView>
      ) : (
        <TablePlaceholder tableId={tableId} />
      )}
      {table && panel && <TablePanel table={table} panel={panel} onClose={closePanel} />}
      {isTournament && table.endedSession && <FinishDialog eventId={table.info.eventId} />}
    </>
  );
});

const styles = StyleSheet.create({
  // A felt at its minimum height loses its top, and the controls stay whole.
  viewport: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
});
