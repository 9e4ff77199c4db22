/* No base layer: react-native-web has its own reset, and this one slows every restyle. */
@tailwind utilities;
