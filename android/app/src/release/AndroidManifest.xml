<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- notify-kit and ML Kit merge it in, and ML Kit would use it to send usage metrics. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
