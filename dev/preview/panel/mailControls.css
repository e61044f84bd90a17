.mail-list summary {
  cursor: pointer;
}

.mail-list small {
  display: block;
}

.mail-list p {
  margin: 8px 0;
  white-space: pre-wrap;
}
