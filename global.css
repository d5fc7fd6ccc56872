/* No base layer: react-native-web has its own reset, and Tailwind's puts fifty variables on every element. */
@tailwind utilities;
