import {createAction} from '@reduxjs/toolkit';

export const allDataDeleted = createAction('allDataDeleted');
