<!-- The mark of assets/icon.svg, scaled into an adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="0.68" android:scaleY="0.68">
        <path
            android:fillColor="@color/accent"
            android:fillType="evenOdd"
            android:pathData="M512 184C369 184 256 297 256 438C256 588 393 735 484 836Q512 866 540 836C631 735 768 588 768 438C768 297 655 184 512 184ZM446 314H578Q606 314 606 342V558Q606 580 588 567L512 511L436 567Q418 580 418 558V342Q418 314 446 314Z" />
    </group>
</vector>
