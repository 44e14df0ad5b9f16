import {DAY_MS, getDate} from '../../../server/src/clock';
import {saveMembership} from '../../../server/src/clubs/memberships';
import {runTransaction, type Context} from '../../../server/src/context';
import {updateClubRating} from '../../../server/src/reviews/reviews';
import {reviews} from '../../../server/src/reviews/schema';
import {seedUser} from './factories';
import {pickCyclically} from './pickCyclically';

const REVIEWER_NAMES = ['Camila', 'João', 'Oliver', 'Valentina', 'Rafa', 'Inês', 'Maya', 'Nico'];
const REVIEW_COUNTS = [8, 3, 6, 4, 7, 2, 5, 3, 6, 4, 0];
const DAYS_BETWEEN_REVIEWS = 5;

const SAMPLE_REVIEWS = [
  {stars: 5, text: 'Fast, friendly dealers, and the tournaments start on time.'},
  {stars: 4, text: 'Good structure on the deepstack. It gets loud after midnight.'},
  {stars: 5, text: 'Muy buen ambiente y mesas cómodas. Siempre hay partida de Omaha.'},
  {stars: 5, text: 'Booked on the way over and walked straight to my seat.'},
  {stars: 4, text: 'Ótima estrutura e equipe atenciosa. O café poderia ser melhor.'},
  {stars: 5, text: 'My first live tournament. The staff explained everything.'},
  {stars: 4, text: ''},
  {stars: 5, text: 'Los mejores torneos de la ciudad, con niveles largos.'},
  {stars: 3, text: 'Nice room, but I waited an hour for a cash seat on Saturday.'},
  {stars: 5, text: 'Clean chips, fair rulings and regulars who make you welcome.'},
  {stars: 4, text: 'Fácil de chegar e com jogo todas as noites.'},
];

export async function seedSampleReviews(context: Context, clubIds: string[]): Promise<void> {
  const reviewerIds: string[] = [];
  for (const [index, displayName] of REVIEWER_NAMES.entries()) {
    const user = await seedUser(context, {
      email: `reviewer-${index + 1}@feltside.test`,
      displayName,
    });
    reviewerIds.push(user.id);
  }

  const rows = clubIds.flatMap((clubId, clubIndex) => {
    const reviewCount = pickCyclically(REVIEW_COUNTS, clubIndex);
    return Array.from({length: reviewCount}, (_value, index) => {
      const createdAt = getDate(
        context.clock,
        (index - reviewCount) * DAYS_BETWEEN_REVIEWS * DAY_MS,
      );
      return {
        ...pickCyclically(SAMPLE_REVIEWS, 3 * clubIndex + index),
        clubId,
        userId: pickCyclically(reviewerIds, clubIndex + index),
        createdAt,
        updatedAt: createdAt,
      };
    });
  });
  await runTransaction(context, async transaction => {
    for (const {clubId, userId} of rows) {
      await saveMembership(transaction, {clubId, userId, role: 'player', status: 'active'});
    }
    await transaction.database.insert(reviews).values(rows);
    for (const clubId of clubIds) {
      await updateClubRating(transaction, clubId);
    }
  });
}
