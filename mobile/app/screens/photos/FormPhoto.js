import { FormField } from '../../components/forms/FormFields';
import { PhotoField } from './PhotoField';
import { PhotoThumbnail } from './PhotoThumbnail';

export function FormPhoto({ name, label, formKey }) {
  return (
    <FormField
      name={name}
      label={label}
      show={(mediaId) => mediaId && <PhotoThumbnail mediaId={mediaId} label={label} isDraft />}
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
