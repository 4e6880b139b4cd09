import { registerCSS, setupAllComponents } from 'react-native-css-interop/test'

// NativeWind is inactive under jest by default. The preview uses real CSS, so without this
// nothing would run the code that turns classes into styles on a phone.
beforeEach(() => {
  setupAllComponents()
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 })
})
