/* Make the browser lay out text and inputs as a phone does. */
body {
  word-break: keep-all;
}

input,
textarea {
  outline: none;
}

/* A phone's multi-line input starts one line high and grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
