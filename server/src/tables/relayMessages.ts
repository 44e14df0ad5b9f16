import type {TableSnapshot, TableUpdateMessage} from '@feltside/contract';

/** Everything that a node needs to tell its own sockets about one commit. */
export interface TableCommit {
  /** The row's version after the commit. */
  rowVersion: number;
  publicUpdate: TableUpdateMessage;
  /** By user id. Sent in place of `publicUpdate`. */
  privateUpdates: Record<string, TableUpdateMessage>;
  /** By user id, for users who have just been seated. Sent in place of any update. */
  arrivals: Record<string, TableSnapshot>;
}

export interface Eviction {
  userId: string;
  /** Omitted for every club. */
  clubId?: string;
}

/** Messages between nodes. */
export interface TableRelayEvents {
  'table:commit': (commit: TableCommit) => void;
  'table:eviction': (eviction: Eviction) => void;
}
