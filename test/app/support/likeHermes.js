// Node has these and the phone's engine doesn't, so code that needs one must fail here too.
delete Array.prototype.toSorted;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
