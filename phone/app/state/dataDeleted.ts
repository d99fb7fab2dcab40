import {createAction} from '@reduxjs/toolkit';

/** "Delete my data". Every slice that holds something about the visitor answers it. */
export const dataDeleted = createAction('visitor/dataDeleted');
