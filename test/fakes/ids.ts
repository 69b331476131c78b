let issued = 0;

/** No two instances give the same id, so that they can stand for two tabs or two phones. */
export const fakeIds = () => ({ next: () => `00000000-0000-4000-8000-${String(++issued).padStart(12, '0')}` });
