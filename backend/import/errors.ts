/** The upstream, or the mirror, does not have the file. */
export class AbsentError extends Error {}

/** The source was read and is not fit to publish. */
export class Refusal extends Error {}

export const messageOf = (error: unknown): string => {
  const { message, cause } = error as Error;
  return cause ? `${message}: ${messageOf(cause)}` : (message ?? String(error));
};

/** A list short enough for one line of a report. */
export const listSome = (items: readonly string[], most = 12): string =>
  items.slice(0, most).join(', ') + (items.length > most ? ` and ${items.length - most} more` : '');
