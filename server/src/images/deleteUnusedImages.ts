import {and, eq, lt, notExists} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {DAY_MS, getDate} from '../clock';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {images} from './schema';

/** An upload is kept for a day without a reference, as its form may not be saved yet. */
export async function deleteUnusedImages({database, clock}: Context): Promise<void> {
  await database
    .delete(images)
    .where(
      and(
        lt(images.createdAt, getDate(clock, -DAY_MS)),
        notExists(database.select().from(users).where(eq(users.photoId, images.id))),
        notExists(database.select().from(clubs).where(eq(clubs.logoId, images.id))),
      ),
    );
}
