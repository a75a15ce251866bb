import { useRef, useState } from 'react';
import type { Refusal } from '@/domain/csv/problems';
import type { Table } from '@/domain/csv/table';
import { manageImportCall } from '@/domain/imports/calls';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useServices } from '../session/runtime';
import { afterPaint } from './afterPaint';

export interface CsvFile {
  name: string;
  table: Table;
}

type Stage = { reading?: string; refusal?: Refusal; file?: CsvFile };

/** Has the person pick a file, and reads it into a table. */
export function useCsvFile() {
  const [{ filePicker }, call] = [useServices(), useCaller()];
  const [stage, setStage] = useState<Stage>({});
  const woken = useRef(false);
  const forget = () => setStage({});

  const pick = useAction(
    () => {
      if (!woken.current) void Promise.allSettled([call(manageImportCall, { action: 'wake' })]);
      woken.current = true;
      return filePicker.pick(async ({ name, size, read }) => {
        setStage({ reading: name });
        // The tables of text encodings are large, and are kept out of the app's start.
        const { readTable, sizeRefusal } = await import('@/domain/csv/table');
        const tooLarge = sizeRefusal(size);
        if (tooLarge) return setStage({ refusal: tooLarge });
        const [bytes] = await Promise.all([read(), afterPaint()]);
        const { table, refusal } = readTable(bytes);
        setStage({ refusal, file: table && { name, table } });
      });
    },
    { onRefused: forget },
  );

  return { ...stage, pick, forget };
}
