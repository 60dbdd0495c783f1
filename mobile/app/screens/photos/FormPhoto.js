import { FormField } from '../../components/forms/FormFields';
import { PhotoField } from './PhotoField';

export function FormPhoto({ name, label, formKey }) {
  return (
    <FormField
      name={name}
      render={({ value, error, onChange }) => (
        <PhotoField
          label={label}
          purpose={`${formKey}:${name}`}
          value={value || null}
          error={error}
          onChange={onChange}
        />
      )}
    />
  );
}
