import type { StoragePort } from '../../src/core/ports/storage';

type Case = [run: (storage: StoragePort) => Promise<unknown>, expected: unknown];

const casesUnder = (prefix: string): Record<string, Case> => ({
  [`replaces and removes "${prefix}a"`]: [
    async (storage) => {
      await storage.set(`${prefix}a`, 'old');
      await storage.set(`${prefix}a`, 'ಕನ್ನಡ 🌙');
      const replaced = await storage.get(`${prefix}a`);
      await storage.remove(`${prefix}a`);
      await storage.remove(`${prefix}a`);
      return [replaced, await storage.get(`${prefix}a`)];
    },
    ['ಕನ್ನಡ 🌙', null],
  ],
  [`reads many under "${prefix}b/" in the order asked, and lists them`]: [
    async (storage) => {
      await storage.setMany([]);
      await storage.setMany(['b/1', 'b/2', 'b0'].map((name) => [prefix + name, name]));
      const values = await storage.getMany(['b/2', 'b/none', 'b/1'].map((name) => prefix + name));
      return [values, (await storage.keys(`${prefix}b/`)).sort(), (await storage.keys('')).includes(`${prefix}b0`)];
    },
    [['b/2', null, 'b/1'], [`${prefix}b/1`, `${prefix}b/2`], true],
  ],
});

export const storageContract = { ...casesUnder(''), ...casesUnder('bulk/') };
