/* On a phone a multiline TextInput grows with its text. A textarea has two fixed rows by default. */
textarea {
  field-sizing: content;
}
