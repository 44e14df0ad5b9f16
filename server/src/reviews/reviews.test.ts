import {clubDirectoryRoutes, MAX_REVIEW_LENGTH, reviewRoutes} from '@feltside/contract';
import {expect, vi} from 'vitest';
import {test} from '../../../test/support/serverTest';

function saveReview(user, club, review = {}) {
  return user.call(reviewRoutes.save, {
    params: {clubId: club.id},
    body: {stars: 4, text: 'Good dealers', ...review},
  });
}

async function listReviews(user, club) {
  return (await user.call(reviewRoutes.list, {params: {clubId: club.id}})).items;
}

function getClub(user, club) {
  return user.call(clubDirectoryRoutes.get, {params: {clubId: club.id}});
}

async function createReviewedClub(server, review) {
  const club = await server.createClub();
  const author = await server.createMember(club);
  await saveReview(author, club, review);
  const [{id: reviewId}] = await listReviews(author, club);
  return {club, author, reviewId};
}

test('a non-member cannot review a club', async ({server}) => {
  const request = saveReview(await server.createUser(), await server.createClub());
  await expect(request).rejects.toMatchObject({code: 'membership_required'});
});

test('a manager cannot review their own club', async ({server}) => {
  const club = await server.createClub();
  await expect(saveReview(club.manager, club)).rejects.toMatchObject({code: 'review_own_club'});
});

test("a member's second review replaces the first", async ({server}) => {
  const {club, author} = await createReviewedClub(server);
  await saveReview(author, club, {stars: 2, text: ' Slow lately '});
  expect(await listReviews(author, club)).toMatchObject([{stars: 2, text: 'Slow lately'}]);
  expect(await getClub(author, club)).toMatchObject({ratingAverage: 2, ratingCount: 1});
});

test('the rating counts every one of several concurrent reviews', async ({server}) => {
  const club = await server.createClub();
  const starCounts = [1, 2, 4, 5, 5];
  const members = await Promise.all(starCounts.map(() => server.createMember(club)));
  await Promise.all(starCounts.map((stars, index) => saveReview(members[index], club, {stars})));
  expect(await getClub(club.manager, club)).toMatchObject({ratingAverage: 3.4, ratingCount: 5});
});

test('deleting a review takes it out of the rating', async ({server}) => {
  const {club, author} = await createReviewedClub(server);
  await author.call(reviewRoutes.delete, {params: {clubId: club.id}});
  expect(await getClub(author, club)).toMatchObject({
    ratingAverage: null,
    ratingCount: 0,
    ownReview: null,
  });
});

test("a manager cannot delete a member's review", async ({server}) => {
  const {club, author} = await createReviewedClub(server);
  await club.manager.call(reviewRoutes.delete, {params: {clubId: club.id}});
  expect(await listReviews(author, club)).toHaveLength(1);
});

test('a report hides the review from the reporter only', async ({server}) => {
  const {club, reviewId} = await createReviewedClub(server);
  await club.manager.call(reviewRoutes.report, {params: {reviewId}});
  expect(await listReviews(club.manager, club)).toEqual([]);
  expect(await listReviews(await server.createUser(), club)).toHaveLength(1);
});

test('a repeated report mails the operator once', async ({server}) => {
  const {club, reviewId} = await createReviewedClub(server, {text: 'Rude <b>words</b>'});
  const sendMail = vi.spyOn(server.outbox, 'sendMail');
  await club.manager.call(reviewRoutes.report, {params: {reviewId}});
  await club.manager.call(reviewRoutes.report, {params: {reviewId}});
  expect(sendMail).toHaveBeenCalledExactlyOnceWith({
    to: 'operator@feltside.test',
    subject: 'A review of River Room was reported',
    text: expect.stringContaining('Rude <b>words</b>'),
  });
});

test.for([
  {review: {stars: 0}, message: 'stars_required'},
  {review: {text: 'x'.repeat(MAX_REVIEW_LENGTH + 1)}, message: 'text_too_long'},
])('an invalid review is refused with $message', async ({review, message}, {server}) => {
  const club = await server.createClub();
  const request = saveReview(await server.createMember(club), club, review);
  await expect(request).rejects.toMatchObject({issues: [{message}]});
});
