import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTableSwitchStore} from '../../store/tableInView';
import {ThemeScope} from '../../theme/ThemeScope';
import type {ScreenProps} from '../../types/navigation';
import {TableContent} from './TableContent';

function TableInView({routeTableId}: {routeTableId: string}) {
  const tableId = useTableSwitchStore(state => state.pendingTableId ?? routeTableId);
  return <TableContent tableId={tableId} />;
}

/** One screen serves every table: a switch changes `tableId` and keeps the screen mounted. */
export function TableScreen({route}: ScreenProps<'Table'>) {
  const {i18n} = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-ground">
      <View style={{height: insets.top}} />
      {isFocused && <StatusBar barStyle="light-content" />}
      {/* The key renews the texts of `translateTable`, which does not subscribe to the language. */}
      <TableInView key={i18n.language} routeTableId={route.params.tableId} />
    </ThemeScope>
  );
}
