import { Chip, Group } from '@mantine/core';

// One choice among a few, or several when the value is an array.
export default function Chips({ options, value, onChange, ref, ...props }) {
  return (
    <Chip.Group multiple={Array.isArray(value)} value={value} onChange={onChange}>
      <Group gap={6} {...props}>
        {options.map((option, index) => (
          <Chip key={option.value} value={option.value} ref={index === 0 ? ref : undefined}>
            {option.label}
          </Chip>
        ))}
      </Group>
    </Chip.Group>
  );
}
