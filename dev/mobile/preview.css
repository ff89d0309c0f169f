/* On a phone `thumbColor` applies in both states. react-native-web draws an active thumb in teal instead. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
