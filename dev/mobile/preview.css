/* On a phone `thumbColor` applies in both states. react-native-web draws an active thumb in teal instead. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}

/* On a phone, text shrinks below the width of its longest word and breaks it. A browser would let it overflow. */
[dir="auto"] {
  min-width: 0;
}
