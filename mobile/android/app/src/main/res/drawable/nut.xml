<!-- The nut of assets/logo.svg, on an adaptive icon's canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M54,29 L75.65,41.5 V66.5 L54,79 L32.35,66.5 V41.5 Z M54,42 a12,12 0 1,0 0,24 a12,12 0 1,0 0,-24 Z" />
</vector>
