export function fakeShare() {
  const share = {
    hasOptions: true,
    offered: [] as string[],
    async offer(text: string) {
      if (share.hasOptions) share.offered.push(text);
      return share.hasOptions;
    },
  };
  return share;
}
