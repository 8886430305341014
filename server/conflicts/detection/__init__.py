"""The scheduling rules, as pure functions. The app implements the same rules in `lib/domain`."""
