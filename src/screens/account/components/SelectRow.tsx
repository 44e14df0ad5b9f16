import {useState} from 'react';
import type {Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {SelectSheet} from '../../../components/SelectSheet';
import type {Option} from '../../../types/option';

interface SelectRowProps<Value> {
  title: string;
  icon: Glyph;
  options: readonly Option<Value>[];
  value: Value;
  /** Replaces the selected option's label in the row. */
  valueLabel?: string;
  onChange: (value: Value) => void;
  searchable?: boolean;
  requiresConnection?: boolean;
}

/** A settings row that shows its value and opens a sheet of options. */
export function SelectRow<Value>({
  icon,
  valueLabel,
  requiresConnection,
  ...sheetProps
}: SelectRowProps<Value>) {
  const {title, options, value} = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={valueLabel ?? options.find(option => option.value === value)?.label}
        requiresConnection={requiresConnection}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
