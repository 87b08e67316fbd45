const { withGradleProperties } = require('expo/config-plugins')

const key = 'AsyncStorage_db_size_in_MB'

/** Raises Android's 6 MB default. A restore briefly stores the largest notebook twice. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== key)
    return {
      ...gradleConfig,
      modResults: [...otherProperties, { type: 'property', key, value: '512' }],
    }
  })
}
