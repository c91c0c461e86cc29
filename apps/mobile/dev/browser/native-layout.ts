/** In a browser an icon shrinks beside long text. On a phone it keeps its size. */
export function applyNativeIconLayout(): void {
  document.head.insertAdjacentHTML('beforeend', '<style>svg { flex-shrink: 0 }</style>');
}
