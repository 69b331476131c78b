/**
 * Makes Metro refuse a phone's release bundle that has no HTTPS backend. Phones block plain HTTP, so that app would
 * install and then download nothing. Every way of building passes through here: EAS, Gradle, Xcode and `expo export`.
 */
function requireHttpsBackend(config) {
  const { getTransformOptions } = config.transformer;
  config.transformer.getTransformOptions = async (entryPoints, options, ...rest) => {
    const url = process.env.EXPO_PUBLIC_BACKEND_URL ?? '';
    const forPhones = options.platform === 'android' || options.platform === 'ios';
    if (forPhones && !options.dev && !(url.startsWith('https://') && URL.canParse(url)))
      throw new Error(
        `A release build for phones needs EXPO_PUBLIC_BACKEND_URL set to the backend's https:// address, but it is ${url ? `"${url}"` : 'not set'}. See docs/release.md.`,
      );
    return getTransformOptions(entryPoints, options, ...rest);
  };
  return config;
}

module.exports = { requireHttpsBackend };
