import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_AUTH_STATE, type AuthState } from '@/services/auth/auth.service';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/SyncStatusTracker';

export const authSlice = createSlice({
  name: 'auth',
  initialState: INITIAL_AUTH_STATE,
  reducers: { setAuthState: (_state, action: PayloadAction<AuthState>) => action.payload },
});

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, sync: INITIAL_SYNC_STATUS },
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setSyncStatus(state, action: PayloadAction<SyncStatus>) {
      state.sync = action.payload;
    },
  },
});
