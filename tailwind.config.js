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
      // Tailwind's base styles colour an empty field with this.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: FONT_FAMILIES,
  },
}
