match /fxRates/{day} {
  allow read: if request.auth != null;
}
