import { Input } from '@mantine/core';
import { useId } from 'react';

// The label, hint and error of a field that is made of several controls.
export default function FieldGroup({ children, ...props }) {
  const labelId = useId();

  return (
    <Input.Wrapper
      role="group"
      aria-labelledby={labelId}
      size="md"
      labelElement="div"
      labelProps={{ id: labelId, mb: 6 }}
      errorProps={{ role: 'alert' }}
      {...props}
    >
      {children}
    </Input.Wrapper>
  );
}
