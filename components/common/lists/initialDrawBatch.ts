/** For FlashList's `overrideProps`. By default it fills the first screen two rows per layout pass. */
export const INITIAL_DRAW_BATCH = { initialDrawBatchSize: 10 };
