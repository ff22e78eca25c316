import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form checked by one of the schemas that the server uses. */
export const useSchemaForm = (schema, defaultValues, options) =>
  useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues,
    ...options,
  });
