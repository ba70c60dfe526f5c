import type { ReactNode } from 'react';
import { useSheet } from '../hooks/useSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type Option } from './sheet/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Value extends string | null>({
  icon,
  ...sheetProps
}: OptionRowProps<Value>): ReactNode {
  const { title, options, value } = sheetProps;
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={sheet.openSheet}
      />
      <OptionSheet controller={sheet} {...sheetProps} />
    </>
  );
}
