// The server checks deadlines once a second, so each pause can run up to a second longer.

export const FIRST_DEAL_PAUSE_MS = 1_000;
export const RUNOUT_STREET_PAUSE_MS = 1_500;
export const UNCONTESTED_POT_PAUSE_MS = 1_500;
export const SHOWDOWN_POT_PAUSE_MS = 3_500;
