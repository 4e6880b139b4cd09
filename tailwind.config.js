const path = require('node:path')
const { FONT_FAMILIES, LIGHT_COLORS } = require('./lib/theme/tokens')

module.exports = {
  content: ['components', 'features', 'lib', 'dev'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A weight is a font family of its own, since Android does not select a custom font by weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONT_FAMILIES,
  },
}
