export default function Icon({ path, size = 22, colour = 'currentColor' }) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flex: 'none' }} aria-hidden>
      <path d={path} fill={colour} />
    </svg>
  );
}
