.document {
  display: grid;
  gap: 32px;
  max-width: 44rem;
  padding: 32px 20px;
  line-height: 1.6;
}

.document header,
.document section,
.document ul {
  display: grid;
  gap: 8px;
}

.document section {
  scroll-margin-top: 16px;
}

.document h2 {
  font-size: 1.25rem;
}

.document ul {
  padding-left: 20px;
}

.document li::marker {
  color: var(--orange);
}

.document dt {
  padding-top: 10px;
  border-top: 1px solid var(--line);
  font-weight: 700;
}

.document dd {
  padding-bottom: 10px;
}

.version {
  font-size: 0.875rem;
}

.contact {
  padding: 16px;
  border-radius: 12px;
  background: var(--cream);
}

.contact address {
  display: grid;
  gap: 4px;
  font-style: normal;
}

/* The document's last section has just given it. */
.footer address {
  display: none;
}
