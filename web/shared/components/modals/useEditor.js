import { useState } from 'react';

// The state of a dialog that edits one thing in a list, or adds one when its subject is null.
export default function useEditor() {
  const [isOpen, setIsOpen] = useState(false);
  const [subject, setSubject] = useState(null);

  function edit(chosen) {
    setSubject(chosen);
    setIsOpen(true);
  }

  return { isOpen, subject, edit, add: () => edit(null), close: () => setIsOpen(false) };
}
