export * from './fields';
export { FormScreen } from './FormScreen';
export { SubmitButton } from './SubmitButton';
