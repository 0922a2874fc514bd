import { createSlice } from '@reduxjs/toolkit';

export const accountSlice = createSlice({ name: 'account', initialState: {}, reducers: {} });
