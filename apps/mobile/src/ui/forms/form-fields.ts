import type { FieldProps, Form } from './use-form';

export type FormFields<Values> = { [Name in keyof Values]: FieldProps<Values[Name]> };

/** Returns the props of every field of `form`, for a component that edits some of them in several forms. */
export function getFormFields<Values extends object>(form: Form<Values>): FormFields<Values> {
  const names = Object.keys(form.values) as (keyof Values & string)[];
  return Object.fromEntries(names.map((name) => [name, form.getFieldProps(name)])) as unknown as FormFields<Values>;
}
