import Text from './text';

/** An error beside the thing that caused it, read aloud when it appears. */
export default function Problem({ children, ...props }) {
  if (!children) return null;
  return (
    <Text variant="detail" tone="strong" role="alert" aria-live="assertive" {...props}>
      {children}
    </Text>
  );
}
