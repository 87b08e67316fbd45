// Libraries choose their implementation by these globals, which Node has and Hermes lacks.
for (const name of ['Buffer', 'crypto', 'CompressionStream', 'DecompressionStream']) {
  Reflect.deleteProperty(globalThis, name)
}
for (const name of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat']) {
  Reflect.deleteProperty(Intl, name)
}
