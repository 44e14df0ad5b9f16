import type {TableInfo} from '@feltside/contract';
import type {TableView} from '@feltside/poker';
import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ClubLogo} from '../../../components/ClubLogo';
import {formatChipsWithin} from '../../../utils/chips';
import {formatHandName, formatPotName} from '../../../utils/pokerNames';
import type {FeltLayout} from '../layout/feltLayout';
import type {Rect} from '../layout/rect';
import {FeltText} from './FeltText';
import {getPresentedPot} from './presentedPot';
import {Slot} from './Slot';

/** More pots than this fit only as bare amounts, from the main pot to the last side pot. */
const MAX_NAMED_POTS = 4;

function describePots(view: TableView): string {
  const {result, pots = []} = view.hand ?? {};
  if (result) {
    const winningHand = getPresentedPot(view)?.winners[0]?.hand;
    return [
      ...(result.pots.length > 1 ? [formatPotName(result.presentedPotIndex)] : []),
      ...(winningHand ? [formatHandName(winningHand)] : []),
    ].join(' · ');
  }
  if (pots.length < 2) {
    return '';
  }
  const labels = pots.map((pot, index) => {
    const amount = formatChipsWithin(pot.amount, 4);
    return pots.length > MAX_NAMED_POTS ? amount : `${formatPotName(index, 'short')} ${amount}`;
  });
  // A line may break at the em space between pots, and not inside one.
  return labels.map(label => label.replaceAll(' ', '\u00a0')).join('\u2003');
}

interface ClubCaptionProps {
  club: TableInfo['club'];
  rect: Rect;
  scale: number;
}

const ClubCaption = memo(function ClubCaptionView({club, rect, scale}: ClubCaptionProps) {
  return (
    <Slot aria-hidden rect={rect} style={styles.logo}>
      <ClubLogo logoUrl={club.logoUrl} size={24 * scale} />
      <FeltText size={10.5 * scale} weight="bold" style={styles.clubName}>
        {club.name}
      </FeltText>
    </Slot>
  );
}, isEqual);

interface FeltCaptionProps {
  view: TableView;
  club: TableInfo['club'];
  layout: FeltLayout;
}

/** Under the board: the side pots or the winning hand, and otherwise the club's logo. */
export function FeltCaption({view, club, layout}: FeltCaptionProps) {
  const {caption, scale} = layout;
  const description = describePots(view);
  if (description) {
    return (
      <Slot rect={caption}>
        <View className="max-w-full rounded-xl bg-black/45 px-1.5 py-px">
          <FeltText size={10.5 * scale} numberOfLines={2}>
            {description}
          </FeltText>
        </View>
      </Slot>
    );
  }
  return <ClubCaption club={club} rect={caption} scale={scale} />;
}

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', gap: 8, opacity: 0.55},
  clubName: {letterSpacing: 1.4, textTransform: 'uppercase'},
});
