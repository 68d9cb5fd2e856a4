/** Each method returns the function that restores the previous behaviour. */
export interface Display {
  keepScreenAwake(): () => void;
  allowLandscape(): () => void;
}
