import {useState} from 'react';

/**
 * The state of a sheet or dialog for one record. `record` outlives `close` for the exit animation,
 * and `key` changes with each `open`, so that a sheet mounts with a new form.
 */
export function useRecordModal<OpenedRecord>() {
  const [record, setRecord] = useState<OpenedRecord | null>(null);
  const [key, setKey] = useState(0);
  const [isVisible, setIsVisible] = useState(false);

  return {
    record,
    key,
    isVisible,
    open: (openedRecord: OpenedRecord) => {
      setRecord(openedRecord);
      setKey(key + 1);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
