// Gives FlashList a screen of 400 by 900 points to fill.
import '@shopify/flash-list/jestSetup';
