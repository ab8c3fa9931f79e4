import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useSheetStore } from '@/store/useSheetStore';

import { Fill } from './Row';

/** Draws the open sheet over `children` and hides them from screen readers meanwhile. See docs/adr/001-sheets.md. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const { sheet, sheetKey } = useSheetStore();
  return (
    <Fill>
      <Fill collapsable={false} aria-hidden={sheet !== null}>
        {children}
      </Fill>
      <Fragment key={sheetKey}>{sheet}</Fragment>
    </Fill>
  );
}
