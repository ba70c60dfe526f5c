import type { ReactNode } from 'react';
import type { SheetController } from '../../hooks/useSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  controller: SheetController;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that closes when an option is pressed. */
export function OptionSheet<Value extends string | number | null>({
  controller,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet controller={controller} title={title}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => {
              controller.closeSheet();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
