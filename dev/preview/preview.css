/* On a phone a multiline TextInput grows with its text. A textarea has two fixed rows by default. */
textarea {
  field-sizing: content;
}

/* On a phone a covered screen keeps its layout. With no height, its list would render every row. */
div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
