import {useState} from 'react';

/**
 * The state of a sheet that edits one record. `record` outlives `close` for the exit animation,
 * and `key` changes with each `open`, so that the sheet mounts with a new form.
 */
export function useEditorSheet<EditedRecord>() {
  const [record, setRecord] = useState<EditedRecord | null>(null);
  const [key, setKey] = useState(0);
  const [isVisible, setIsVisible] = useState(false);

  return {
    record,
    key,
    isVisible,
    open: (openedRecord: EditedRecord) => {
      setRecord(openedRecord);
      setKey(key + 1);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
