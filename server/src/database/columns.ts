import {bigint, customType, timestamp, uuid} from 'drizzle-orm/pg-core';

// Column builders are named after their type, as Drizzle's own are.

export const uuidPrimaryKey = () => uuid().primaryKey().defaultRandom();

/** An increasing key, for rows that are paged in insertion order. */
export const sequentialPrimaryKey = () =>
  bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity();

export const timestamptz = () => timestamp({withTimezone: true, precision: 3});

/** Whole chips, or minor units of money. Input limits keep values below 2^53. */
export const amount = () => bigint({mode: 'number'});

export const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});
