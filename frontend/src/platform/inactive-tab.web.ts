// Both hide a tab from the keyboard. The first keeps its layout for the way back, but Safari has it only from version 18.
export const inactiveTabStyle = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { display: 'none' };
